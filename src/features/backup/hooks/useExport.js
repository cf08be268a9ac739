import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { showErrorToast } from '../../../components/showToast';
import { waitForPaint } from '../../../utils/waitForPaint';
import { exportDatabase } from '../services/exportDatabase';

export function useExport() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isExporting, setIsExporting] = useState(false);

  async function startExport() {
    setIsExporting(true);
    await waitForPaint();
    const { error } = await dispatch(exportDatabase());
    setIsExporting(false);
    if (error) showErrorToast(t(`backup.errors.${error.code}`));
  }

  return { isExporting, startExport };
}
