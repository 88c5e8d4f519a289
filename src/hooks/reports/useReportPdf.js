import useAction from '../useAction.js';
import useServiceQuery from '../useServiceQuery.js';

/** A signed report's PDF, to look at and to share. It is printed here if it does not exist yet. */
export default function useReportPdf(reportId) {
  const preview = useServiceQuery(['pdf', reportId], ({ pdf }) => pdf.preview(reportId), { live: false });
  const share = useAction(async ({ pdf }) => {
    if (preview.error) preview.reload();
    await pdf.share(reportId);
  });
  return { preview, share };
}
