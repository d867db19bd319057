import { graphql, type ResultOf } from '../../api/graphql';

export const AdFragment = graphql(`
  fragment Ad on Ad {
    id
    advertiserAr
    advertiserEn
    textAr
    textEn
    url
    endDate
  }
`);

export type Ad = ResultOf<typeof AdFragment>;
