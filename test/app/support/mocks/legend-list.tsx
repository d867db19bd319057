import { Fragment, useImperativeHandle } from 'react';
import { ScrollView } from 'react-native';

/** Renders every row. Jest computes no layout, so the real list would render none. */
export function LegendList({
  ref,
  data,
  keyExtractor,
  renderItem,
  refreshControl,
  ListHeaderComponent,
  ListFooterComponent,
}) {
  useImperativeHandle(ref, () => ({ scrollToOffset: async () => {}, scrollToIndex: async () => {} }));
  return (
    <ScrollView refreshControl={refreshControl}>
      {ListHeaderComponent}
      {data.map((item, index) => (
        <Fragment key={keyExtractor(item, index)}>{renderItem({ item, index })}</Fragment>
      ))}
      {ListFooterComponent}
    </ScrollView>
  );
}
