import { memo } from 'react';
import ColleaguesSection from './colleagues/ColleaguesSection.jsx';
import CustomerSection from './customer/CustomerSection.jsx';
import DraftOrigin from './DraftOrigin.jsx';
import FormContent from './FormContent.jsx';
import PhotosSection from './photos/PhotosSection.jsx';
import EquipmentSection from './rows/EquipmentSection.jsx';
import PartsSection from './rows/PartsSection.jsx';
import SignaturesSection from './SignaturesSection.jsx';
import TimesSection from './times/TimesSection.jsx';
import WorkSection from './work/WorkSection.jsx';
import WorkTypeSection from './work/WorkTypeSection.jsx';

function Sections() {
  return (
    <FormContent>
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
    </FormContent>
  );
}

export default memo(Sections);
