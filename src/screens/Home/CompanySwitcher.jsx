import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Badge from '../../components/atoms/Badge.jsx';
import Button from '../../components/atoms/Button.jsx';
import Card from '../../components/atoms/Card.jsx';
import Dialog from '../../components/molecules/Dialog.jsx';
import { spacing } from '../../core/theme.js';
import useOpenTaskCounts from '../../hooks/sync/useOpenTaskCounts.js';
import { CompanyRow } from '../Companies/index.js';

export default function CompanySwitcher({ company, companies, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const openTasks = useOpenTaskCounts();
  const tasksElsewhere = companies
    .filter(({ id }) => id !== company.id)
    .reduce((sum, { id }) => sum + (openTasks[id] ?? 0), 0);

  const close = () => setIsOpen(false);
  const choose = (id) => {
    close();
    onSelect(id);
  };
  const manage = () => {
    close();
    navigation.navigate('Companies');
  };

  return (
    <Card>
      <CompanyRow
        company={company}
        endIcon="unfold-more-horizontal"
        aria-expanded={isOpen}
        accessibilityHint={t('home.switcher.title')}
        onPress={() => setIsOpen(true)}
      >
        {tasksElsewhere > 0 && (
          <Badge tone="info">{t('home.switcher.tasksElsewhere', { count: tasksElsewhere })}</Badge>
        )}
      </CompanyRow>
      <Dialog
        visible={isOpen}
        title={t('home.switcher.title')}
        onDismiss={close}
        actions={
          <Button kind="text" onPress={manage}>
            {t('home.switcher.manage')}
          </Button>
        }
        edgeToEdge
      >
        <View role="radiogroup" aria-label={t('home.switcher.title')}>
          {companies.map((choice) => {
            const isActive = choice.id === company.id;
            return (
              <CompanyRow
                key={choice.id}
                company={choice}
                role="radio"
                aria-checked={isActive}
                endIcon={isActive && 'check'}
                onPress={() => choose(choice.id)}
                style={[styles.choice, isActive && { backgroundColor: colors.background }]}
              >
                {openTasks[choice.id] > 0 && (
                  <Badge tone="info">{t('home.switcher.openTasks', { count: openTasks[choice.id] })}</Badge>
                )}
              </CompanyRow>
            );
          })}
        </View>
      </Dialog>
    </Card>
  );
}

const styles = StyleSheet.create({
  choice: { paddingHorizontal: spacing.sm },
});
