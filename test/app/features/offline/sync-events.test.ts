import { removePersonalEvents, saveOpenedEvent, useEventStore } from '@egx/app/features/event/event-store';
import { syncEvents } from '@egx/app/features/offline/sync-events';
import { clearCacheStore } from '@egx/app/stores/cache-store';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { difference, range, sumBy } from 'es-toolkit';
import { createEvent } from '../../support/events';

beforeEach(async () => {
  clearCacheStore(useEventStore);
  await AsyncStorage.clear();
});

function createEntry(eventId, overrides = {}) {
  return { eventId, revision: 'first', isPersonal: false, ...overrides };
}

function createEntries(count) {
  return range(count).map((index) => createEntry(`event-${index}`));
}

/** Syncs against a stub API that lists `entries`, and returns the ids of the downloaded events. */
async function syncEntries(
  entries,
  { summaryAr = 'ملخص', maxDownloadCount = Infinity, withdrawnIds = [] } = {},
) {
  const digest = JSON.stringify(entries);
  const downloadedIds = [];
  async function fetchData(query, { ids, knownDigest }) {
    const operationName = query.definitions[0].name.value;
    if (operationName === 'EventManifest')
      return { eventManifest: digest === knownDigest ? null : { digest, entries } };
    if (operationName === 'PublishedEvents')
      return { events: difference(ids, withdrawnIds).map((id) => ({ id })) };
    if (downloadedIds.length >= maxDownloadCount) throw new Error('Network request failed');
    downloadedIds.push(...ids);
    return {
      cards: ids.map((id) => createEvent({ id })),
      details: ids.map((id) => ({ id, summaryAr, passages: [] })),
    };
  }
  await syncEvents(fetchData, { minImportance: 2, companyIds: [] });
  return downloadedIds;
}

async function readStorage() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

it('downloads nothing when nothing changed', async () => {
  await syncEntries(createEntries(3));
  expect(await syncEntries(createEntries(3))).toEqual([]);
});

it('downloads only new and edited events', async () => {
  await syncEntries([createEntry('unchanged'), createEntry('edited')]);
  const entries = [
    createEntry('new'),
    createEntry('unchanged'),
    createEntry('edited', { revision: 'second' }),
  ];
  expect(await syncEntries(entries)).toEqual(['new', 'edited']);
});

it('continues an interrupted download', async () => {
  await expect(syncEntries(createEntries(25), { maxDownloadCount: 20 })).rejects.toThrow('Network');
  expect(await syncEntries(createEntries(25))).toHaveLength(5);
});

it('erases an event that left the manifest', async () => {
  await syncEntries([createEntry('kept-event'), createEntry('hidden-event')]);
  await syncEntries([createEntry('kept-event')]);
  const storedText = String(await readStorage());
  expect(storedText).toContain('kept-event');
  expect(storedText).not.toContain('hidden-event');
});

it('erases the events that reveal the watchlist', async () => {
  await syncEntries([createEntry('shared-event'), createEntry('followed-event', { isPersonal: true })]);
  await removePersonalEvents();
  const storedText = String(await readStorage());
  expect(storedText).toContain('shared-event');
  expect(storedText).not.toContain('followed-event');
});

it('keeps every card and stays within the storage limit when details are large', async () => {
  await syncEntries(createEntries(70), { summaryAr: 'س'.repeat(50_000) });
  expect(useEventStore.getState().events).toHaveLength(70);
  expect(sumBy(await readStorage(), ([, value]) => Buffer.byteLength(value))).toBeLessThan(3_100_000);
});

it("saves no detail above Android's row limit", async () => {
  await syncEntries(createEntries(1), { summaryAr: 'س'.repeat(1_100_000) });
  expect(await AsyncStorage.getAllKeys()).toEqual(['cache/events']);
});

it('erases the old detail of an edited event whose new detail is too large to save', async () => {
  await syncEntries([createEntry('edited')]);
  await syncEntries([createEntry('edited', { revision: 'second' })], { summaryAr: 'س'.repeat(1_100_000) });
  expect(await AsyncStorage.getAllKeys()).toEqual(['cache/events']);
});

describe('an opened event that the manifest does not list', () => {
  function openEvent(id) {
    return saveOpenedEvent(createEvent({ id }), { id, summaryAr: 'ملخص', passages: [] });
  }

  beforeEach(async () => {
    jest.useFakeTimers({ now: new Date('2026-06-18T09:00:00Z') });
    await openEvent('opened-event');
  });
  afterEach(() => jest.useRealTimers());

  it('stays saved without a download', async () => {
    expect(await syncEntries([])).toEqual([]);
    expect(await AsyncStorage.getAllKeys()).toContain('cache/event/opened-event');
  });

  it('is downloaded again on the next day', async () => {
    jest.setSystemTime(new Date('2026-06-19T09:00:00Z'));
    expect(await syncEntries([])).toEqual(['opened-event']);
  });

  it('is erased when it is withdrawn', async () => {
    await syncEntries([], { withdrawnIds: ['opened-event'] });
    expect(String(await readStorage())).not.toContain('opened-event');
  });

  it('is erased at sign-out', async () => {
    await removePersonalEvents();
    expect(String(await readStorage())).not.toContain('opened-event');
  });

  it('is erased after 50 others were opened', async () => {
    for (const index of range(50)) await openEvent(`later-${index}`);
    await syncEntries([]);
    expect(String(await readStorage())).not.toContain('opened-event');
  });

  it('is kept when it is opened during a sync', async () => {
    await Promise.all([syncEntries(createEntries(25)), openEvent('concurrent-event')]);
    expect(useEventStore.getState().events).toHaveLength(27);
  });
});
