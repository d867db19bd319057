import { register } from 'tsx/esm/api';
import { worker } from 'workerpool';

// The worker is not a part of the server's bundle, so that the server never loads the PDF and OCR libraries.
register();

const { readDocument } = await import('./read-document.ts');
worker({ readDocument });
