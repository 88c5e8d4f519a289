import { memo } from 'react';
import { View } from 'react-native';
import { useAnchor } from '../../hooks/editor/formContext.js';
import layout from '../../styles/layout.js';
import ColleaguesSection from './colleagues/ColleaguesSection.jsx';
import CustomerSection from './customer/CustomerSection.jsx';
import DraftOrigin from './DraftOrigin.jsx';
import PhotosSection from './photos/PhotosSection.jsx';
import EquipmentSection from './rows/EquipmentSection.jsx';
import PartsSection from './rows/PartsSection.jsx';
import SignaturesSection from './SignaturesSection.jsx';
import TimesSection from './times/TimesSection.jsx';
import WorkSection from './work/WorkSection.jsx';
import WorkTypeSection from './work/WorkTypeSection.jsx';

function Sections() {
  return (
    <View ref={useAnchor('content')} collapsable={false} style={layout.stack}>
      <DraftOrigin />
      <CustomerSection />
      <WorkTypeSection />
      <TimesSection />
      <WorkSection />
      <EquipmentSection />
      <PartsSection />
      <PhotosSection />
      <ColleaguesSection />
      <SignaturesSection />
    </View>
  );
}

export default memo(Sections);
