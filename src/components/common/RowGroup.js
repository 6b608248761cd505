import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Card from './Card.js';
import Divider from './Divider.js';

/** A card of a few rows with dividers. A list that can grow uses CardList. */
export default function RowGroup({ children, style }) {
  return (
    <Card style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider isInset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, overflow: 'hidden' } });
