import { type ReactElement, useState } from 'react';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { showErrorToast, showToast } from '../../components/overlays/toast';
import { useAppDispatch } from '../../hooks/useStore';
import { updateAccount } from '../../store';
import { SettingRow } from './SettingRow';

/** Hermes has no Intl.DisplayNames. */
const NAMES_BY_CURRENCY = {
  USD: 'US dollar',
  CAD: 'Canadian dollar',
  AUD: 'Australian dollar',
  GBP: 'British pound',
  CNY: 'Chinese yuan',
  EUR: 'Euro',
  HKD: 'Hong Kong dollar',
  INR: 'Indian rupee',
  JPY: 'Japanese yen',
  MXN: 'Mexican peso',
  NZD: 'New Zealand dollar',
  SGD: 'Singapore dollar',
  CHF: 'Swiss franc',
};

type Props = { currency: string };

export function CurrencyRow({ currency }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isSaving, setIsSaving] = useState(false);

  async function saveCurrency(nextCurrency: string): Promise<void> {
    if (nextCurrency === currency) {
      return;
    }
    setIsSaving(true);
    try {
      await dispatch(updateAccount({ currency: nextCurrency }));
      showToast(
        `New amounts are in ${nextCurrency}. Saved ones keep their currency.`,
      );
    } catch (error) {
      showErrorToast(error);
    }
    setIsSaving(false);
  }

  return (
    <>
      <SettingRow
        icon="cash-outline"
        label="Currency"
        value={isSaving ? 'Saving…' : currency}
        onPress={isSaving ? undefined : () => setIsSheetVisible(true)}
      />
      <OptionSheet
        title="Currency"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        options={Object.entries(NAMES_BY_CURRENCY).map(([code, name]) => ({
          label: `${name} (${code})`,
          isSelected: code === currency,
          onSelect: () => saveCurrency(code),
        }))}
      />
    </>
  );
}
