import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useCommandRunner } from '../../../hooks/useCommandRunner';
import { selectAppearance } from '../../../store/selectors';
import { saveSettings } from '../services/saveSettings';

const APPEARANCES = ['system', 'light', 'dark'];

/** Returns the appearance setting as the props of a single-choice control. */
export function useAppearanceChoice() {
  const { t } = useTranslation();
  const runCommand = useCommandRunner();
  return {
    label: t('settings.appearance'),
    options: APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) })),
    value: useSelector(selectAppearance),
    onChange: (appearance) => runCommand(saveSettings({ appearance })),
  };
}
