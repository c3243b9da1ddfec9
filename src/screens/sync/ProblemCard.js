import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import {Badge, Button, Card, Column, Row, Text} from '../../components';
import {useBusinessStore} from '../../hooks/stores';
import {CARD_GAP, createThemedStyles} from '../../theme';
import {EntrySummary} from './EntrySummary';
import {describeProblem, listEditedValues} from './entryTexts';
import {findFixName} from './useEntryActions';

/** An entry that the server refused, or that lost a conflict. `actions` is from `useEntryActions`. */
export function ProblemCard({entry, actions}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const tone = entry.failure ? 'red' : 'amber';
  const label = t(
    entry.failure ? 'sync.sections.failed' : 'sync.sections.conflict',
  );
  return (
    <Card padding={14} gap={10} style={styles.card}>
      <EntrySummary
        entry={entry}
        tone={tone}
        badge={<Badge tone={tone} label={label} />}
      />
      <Column gap={4} style={styles.reason}>
        <Text variant="small">{describeProblem(entry)}</Text>
        {listEditedValues(entry).map(line => (
          <Text key={line} selectable variant="small" color="textMuted">
            {line}
          </Text>
        ))}
      </Column>
      {entry.failure ? (
        <FailureButtons entry={entry} actions={actions} />
      ) : (
        <Button
          variant="outline"
          isCompact
          label={t('sync.dismiss')}
          onPress={() => actions.dismissEntry(entry)}
        />
      )}
    </Card>
  );
}

const FailureButtons = observer(function FailureButtons({entry, actions}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const isOrderCached = Boolean(useBusinessStore().orders.get(entry.orderId));
  const fixName = isOrderCached && findFixName(entry);
  return (
    <Row style={styles.buttons}>
      <Button
        isCompact
        icon="refresh"
        label={t('common.retry')}
        onPress={() => actions.retryEntry(entry)}
        style={styles.button}
      />
      {fixName && (
        <Button
          variant="tonal"
          isCompact
          label={t(`sync.fixes.${fixName}`)}
          onPress={() => actions.fixEntry(entry)}
          style={styles.button}
        />
      )}
      <Button
        variant="outline"
        isCompact
        label={t('sync.discard.label')}
        onPress={() => actions.discardEntry(entry)}
        style={styles.button}
      />
    </Row>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  card: {marginBottom: CARD_GAP},
  reason: {
    paddingHorizontal: 12,
    paddingVertical: 9,
    borderRadius: 10,
    backgroundColor: colors.inputBackground,
  },
  buttons: {flexWrap: 'wrap'},
  button: {flexGrow: 1},
}));
