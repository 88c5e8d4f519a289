import { StyleSheet } from 'react-native';
import { spacing } from '../../core/theme.js';
import Card from '../atoms/Card.jsx';
import SectionHeading from './SectionHeading.jsx';

export default function SectionCard({ title, icon, right, style, children, ...props }) {
  return (
    <Card style={[styles.card, style]} {...props}>
      {Boolean(title) && <SectionHeading title={title} icon={icon} right={right} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.md },
});
