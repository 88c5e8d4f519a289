import FullScreenModal from '../../components/molecules/FullScreenModal.jsx';
import PhotoLayout from './PhotoLayout.jsx';

/** A full-screen modal with only a top bar, for a camera view. */
export default function PhotoModal({ title, onClose, children }) {
  return (
    <FullScreenModal label={title} onRequestClose={onClose}>
      <PhotoLayout title={title} onClose={onClose}>
        {children}
      </PhotoLayout>
    </FullScreenModal>
  );
}
