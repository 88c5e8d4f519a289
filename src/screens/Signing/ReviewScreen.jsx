import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import Button from '../../components/atoms/Button.jsx';
import TextField from '../../components/atoms/TextField.jsx';
import EmptyState from '../../components/molecules/EmptyState.jsx';
import LoadState from '../../components/molecules/LoadState.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import describeError from '../../helpers/describeError.js';
import useRemarks from '../../hooks/signing/useRemarks.js';
import useReview from '../../hooks/signing/useReview.js';
import Screen from '../Screen.jsx';
import ReadableReport from './ReadableReport.jsx';

export default function ReviewScreen({ navigation, route }) {
  const { draftId } = route.params;
  const { t } = useTranslation();
  const review = useReview(draftId);
  const { problems, content, images, editCount } = review.data ?? {};
  const remarks = useRemarks(draftId, content?.customerRemarks);
  const remarksField = useRef(null);
  const isReady = !review.error && problems?.length === 0;

  async function openSignature() {
    if (await remarks.save()) {
      Keyboard.dismiss();
      navigation.navigate('Signature', { role: 'customer', draftId, editCount });
    } else {
      remarksField.current.focus();
    }
  }

  // The acceptance text is in the footer, so it is visible at every scroll position.
  const footer = isReady && (
    <>
      <Text variant="bodyMedium">{t('pdf.acceptance', { lng: content.language })}</Text>
      <Button kind="main" icon="draw" onPress={openSignature}>
        {t('signing.review.sign')}
      </Button>
    </>
  );

  return (
    <Screen title={t('signing.review.title')} subtitle={content?.company.name} footer={footer}>
      <LoadState query={review}>
        {() =>
          isReady ? (
            <>
              <ReadableReport content={content} images={images} />
              <SectionCard title={t('pdf.remarks')} icon="comment-text-outline">
                <TextField
                  ref={remarksField}
                  multiline
                  scrollEnabled={false}
                  contentStyle={styles.remarks}
                  label={t('signing.review.remarks')}
                  help={t('signing.review.remarksHelp')}
                  error={remarks.error && describeError(remarks.error, t, t('signing.review.remarksNotSaved'))}
                  value={remarks.text}
                  onChangeText={remarks.change}
                />
              </SectionCard>
            </>
          ) : (
            <EmptyState
              tone="warning"
              icon="file-alert-outline"
              title={t('signing.review.unfinished')}
              text={t(`validation.${problems[0].message}`)}
            >
              <Button onPress={() => navigation.goBack()}>{t('signing.review.backToReport')}</Button>
            </EmptyState>
          )
        }
      </LoadState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  remarks: { minHeight: 96 },
});
