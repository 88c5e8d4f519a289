import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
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

  async function sign() {
    if (await remarks.save()) {
      Keyboard.dismiss();
      navigation.navigate('Signature', { role: 'customer', draftId, editCount });
    } else {
      remarksField.current.focus();
    }
  }

  // The acceptance stands by the button, so nobody signs without having had it in view.
  const footer = isReady && (
    <>
      <Text variant="bodyMedium">{t('pdf.acceptance', { lng: content.language })}</Text>
      <Button kind="main" icon="draw" onPress={sign}>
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
                  numberOfLines={3}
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
