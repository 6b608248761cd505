import { useNavigation } from '@react-navigation/native';
import AppText from '../common/AppText.js';
import Badge from '../common/Badge.js';
import Card from '../common/Card.js';
import ListRow from '../common/ListRow.js';
import RowGroup from '../common/RowGroup.js';
import SectionHeader from '../common/SectionHeader.js';

export default function ReportList({ heading, rows, emptyText, routeName }) {
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader
        title={heading}
        actionLabel="See all"
        onAction={() => navigation.navigate(routeName)}
      />
      {rows.length > 0 ? (
        <RowGroup>
          {rows.map(({ id, title, detail, badge }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={detail}
              trailing={<Badge label={badge.label} tone={badge.tone} />}
            />
          ))}
        </RowGroup>
      ) : (
        <Card>
          <AppText color="textSecondary">{emptyText}</AppText>
        </Card>
      )}
    </>
  );
}
