import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import CompanyLogo from '../../components/atoms/CompanyLogo.jsx';
import QuietText from '../../components/atoms/QuietText.jsx';
import Notice from '../../components/molecules/Notice.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import { spacing } from '../../core/theme.js';
import buildReportOutline from '../../helpers/reportOutline.js';
import useFileUri from '../../hooks/useFileUri.js';
import layout from '../../styles/layout.js';
import ReadableFacts from './ReadableFacts.jsx';
import ReadablePhoto from './ReadablePhoto.jsx';
import ReadableRows from './ReadableRows.jsx';

const ICONS = {
  customer: 'account-outline',
  visit: 'clock-outline',
  diagnosis: 'stethoscope',
  tasksDone: 'wrench-outline',
  equipment: 'cog-outline',
  parts: 'package-variant-closed',
};

function ReadableReport({ content, images }) {
  const { t } = useTranslation();
  const logoUri = useFileUri(images.logo);
  const outline = buildReportOutline(content);
  const getPrintPath = (photo) => images.photos.find(({ id }) => id === photo.id).printPath;

  return (
    <>
      <SectionCard style={styles.letterhead}>
        <CompanyLogo uri={logoUri} name={outline.company.name} size={56} />
        <View style={layout.fill}>
          <Text variant="titleMedium">{outline.company.name}</Text>
          {outline.company.lines.map((line, index) => (
            <QuietText key={index}>{line}</QuietText>
          ))}
        </View>
      </SectionCard>
      {Boolean(outline.origin) && <Notice icon="link-variant" title={outline.origin} />}
      {['customer', 'visit'].map((key) => (
        <SectionCard key={key} title={outline[key].title} icon={ICONS[key]}>
          <ReadableFacts {...outline[key]} />
        </SectionCard>
      ))}
      {outline.work.map(({ key, label, value }) => (
        <SectionCard key={key} title={label} icon={ICONS[key]}>
          <Text variant="bodyLarge">{value}</Text>
        </SectionCard>
      ))}
      {Boolean(outline.followUp) && <Notice tone="warning" icon="calendar-clock" title={outline.followUp} />}
      {outline.tables.map(({ key, title, columns, rows }) => (
        <SectionCard key={key} title={title} icon={ICONS[key]}>
          <ReadableRows columns={columns} rows={rows} />
        </SectionCard>
      ))}
      {outline.photos.length > 0 && (
        <SectionCard title={t('pdf.photos')} icon="camera-outline">
          {outline.photos.map((photo) => (
            <ReadablePhoto key={photo.id} label={photo.label} caption={photo.caption} path={getPrintPath(photo)} />
          ))}
        </SectionCard>
      )}
    </>
  );
}

// Typing in the remarks field must not re-render hundreds of rows.
export default memo(ReadableReport);

const styles = StyleSheet.create({
  letterhead: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
