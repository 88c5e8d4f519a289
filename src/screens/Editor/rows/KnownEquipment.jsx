import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../../components/atoms/Button.jsx';
import ChoiceChip from '../../../components/atoms/ChoiceChip.jsx';
import QuietText from '../../../components/atoms/QuietText.jsx';
import useRows from '../../../hooks/editor/useRows.js';
import { useKnownEquipment } from '../../../hooks/editor/useSuggestions.js';
import layout from '../../../styles/layout.js';

const CHIPS_AT_A_TIME = 6;

export default function KnownEquipment() {
  const { t } = useTranslation();
  const { add } = useRows('equipment');
  const machines = useKnownEquipment();
  const [shown, setShown] = useState(CHIPS_AT_A_TIME);
  if (machines.length === 0) return null;

  return (
    <>
      <QuietText>{t('editor.equipment.known')}</QuietText>
      <View style={layout.wrap}>
        {machines.slice(0, shown).map(({ model, serial }) => (
          <ChoiceChip key={`${model}\n${serial}`} role="button" icon="plus" onPress={() => add({ model, serial })}>
            {[model, serial].filter(Boolean).join(' · ')}
          </ChoiceChip>
        ))}
        {machines.length > shown && (
          <Button kind="text" onPress={() => setShown(shown * 2)}>
            {t('editor.equipment.more')}
          </Button>
        )}
      </View>
    </>
  );
}
