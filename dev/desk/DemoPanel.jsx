export default function DemoPanel({ apiUrl }) {
  return (
    <>
      <h1>Fieldslip</h1>
      {apiUrl && <a href={apiUrl}>Open the office</a>}
    </>
  );
}
