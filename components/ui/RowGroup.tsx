import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';

interface Props {
  children: ReactNode;
  /** Without the card, for flush rows in a sheet. */
  flush?: boolean;
}

export function RowGroup({ children, flush }: Props) {
  const rows = Children.toArray(children)
    .filter(isValidElement)
    .map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider flush={flush} />}
        {row}
      </Fragment>
    ));
  return flush ? <View>{rows}</View> : <Card flush>{rows}</Card>;
}
