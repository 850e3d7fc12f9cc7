import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {defineStyles, withOpacity} from '../../../../shared/theme';
import {Icon, Pill, Text} from '../../../../shared/ui';
import type {PendingAnswer} from '../../model/answerState';
import {UnratedPanel} from './UnratedPanel';
import type {CardLayout} from './useCardLayout';

interface PendingPanelProps {
  answer: PendingAnswer;
  layout: CardLayout;
  isAnimated: boolean;
}

export function PendingPanel({
  answer: {isOffline, savedCardCount},
  ...panelProps
}: PendingPanelProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyleSheet();
  return (
    <UnratedPanel
      sprite="hourglass-done"
      chip={
        <Pill
          tone="warningSolid"
          icon="clock-outline"
          label={t('question.pending.chip')}
        />
      }
      title={t('question.pending.title')}
      message={t(
        isOffline
          ? 'question.pending.offlineMessage'
          : 'question.pending.stalledMessage',
      )}
      footer={
        <View style={styles.connection}>
          <Icon
            name={isOffline ? 'cloud-off-outline' : 'cloud-sync-outline'}
            size={19}
            color="warning"
          />
          <Text variant="label" color="warning" style={styles.connectionText}>
            {isOffline
              ? t('question.pending.savedCards', {count: savedCardCount})
              : t('question.pending.stillTrying')}
          </Text>
        </View>
      }
      {...panelProps}
    />
  );
}

const useStyleSheet = defineStyles(({colors, spacing}) => ({
  connection: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: withOpacity(colors.warning, 0.15),
  },
  connectionText: {flexShrink: 1},
}));
