import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {Card} from './Card';
import {Divider} from './Divider';
import {SectionHeader} from './SectionHeader';

interface ListGroupProps {
  title?: string;
  /** Omits the card, for rows inside a sheet or the side menu. */
  isPlain?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Puts a divider between its direct children. */
export function ListGroup({
  title,
  isPlain = false,
  style,
  children,
}: ListGroupProps): ReactElement {
  const Container = isPlain ? View : Card;
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={style}>
      {title ? <SectionHeader title={title} /> : null}
      <Container>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Container>
    </View>
  );
}
