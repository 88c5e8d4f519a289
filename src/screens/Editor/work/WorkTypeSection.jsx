import { WORK_TYPES } from '@fieldslip/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChoiceChip from '../../../components/atoms/ChoiceChip.jsx';
import { spacing } from '../../../core/theme.js';
import { useForm, useFormSlice, useIsLocked } from '../../../hooks/editor/formContext.js';
import layout from '../../../styles/layout.js';
import FormSection from '../FormSection.jsx';

const ICONS = {
  breakdown: 'alert-outline',
  installation: 'power-plug-outline',
  upgrade: 'arrow-up-circle-outline',
  maintenance: 'wrench-outline',
  training: 'school-outline',
};

export default function WorkTypeSection() {
  const { t } = useTranslation();
  const { set } = useForm();
  const chosen = useFormSlice(({ values }) => values.workType);
  const isLocked = useIsLocked();

  return (
    <FormSection name="workType" icon="tools">
      <View role="radiogroup" aria-label={t('editor.workType.title')} style={layout.wrap}>
        {(isLocked ? [chosen] : WORK_TYPES).map((type) => (
          <ChoiceChip
            key={type}
            icon={ICONS[type]}
            selected={type === chosen}
            disabled={isLocked}
            onPress={() => set('workType', type)}
            style={styles.chip}
          >
            {t(`common.workType.${type}`)}
          </ChoiceChip>
        ))}
      </View>
    </FormSection>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, minWidth: '48%', paddingLeft: spacing.sm, paddingRight: spacing.xs },
});
