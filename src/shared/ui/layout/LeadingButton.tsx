import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../controls/IconButton';

const leadingButtons = {
  back: {icon: 'arrow-left', labelKey: 'common.back'},
  close: {icon: 'close', labelKey: 'common.close'},
  menu: {icon: 'menu', labelKey: 'common.openMenu'},
} as const;

export interface LeadingButtonProps {
  leading?: keyof typeof leadingButtons;
  onLeadingPress: () => void;
}

/** The first control of a screen's bar. */
export function LeadingButton({
  leading = 'back',
  onLeadingPress,
  isOnStage,
}: LeadingButtonProps & {isOnStage: boolean}): ReactElement {
  const {t} = useTranslation();
  const {icon, labelKey} = leadingButtons[leading];
  return (
    <IconButton
      icon={icon}
      label={t(labelKey)}
      onPress={onLeadingPress}
      isOnStage={isOnStage}
    />
  );
}
