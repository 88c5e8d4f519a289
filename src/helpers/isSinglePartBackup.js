export default function isSinglePartBackup({ part, isLastPart }) {
  return part === 1 && isLastPart;
}
