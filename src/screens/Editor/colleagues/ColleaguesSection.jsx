import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ChoiceChip from '../../../components/atoms/ChoiceChip.jsx';
import QuietText from '../../../components/atoms/QuietText.jsx';
import { useFormSlice, useIsLocked } from '../../../hooks/editor/formContext.js';
import useColleagues from '../../../hooks/editor/useColleagues.js';
import layout from '../../../styles/layout.js';
import FormSection from '../FormSection.jsx';
import NewColleague from './NewColleague.jsx';

export default function ColleaguesSection() {
  const { t } = useTranslation();
  const { people, setChosen, add } = useColleagues();
  const hasPortal = useFormSlice(({ draft }) => Boolean(draft.company.hasPortal));
  const isLocked = useIsLocked();
  const shown = people.filter(({ isChosen }) => isChosen || !isLocked);

  return (
    <FormSection name="colleagues" icon="account-group-outline" isEmpty={shown.length === 0}>
      {shown.length > 0 ? (
        <View style={layout.wrap}>
          {shown.map((person) => (
            <ChoiceChip
              key={person.id}
              role="checkbox"
              icon="plus"
              selected={person.isChosen}
              disabled={isLocked}
              onPress={() => setChosen(person, !person.isChosen)}
            >
              {person.fullName}
            </ChoiceChip>
          ))}
        </View>
      ) : (
        <QuietText>{t(hasPortal ? 'editor.colleagues.noneAtOffice' : 'editor.colleagues.noneYet')}</QuietText>
      )}
      {!hasPortal && !isLocked && <NewColleague onAdd={add} />}
    </FormSection>
  );
}
