import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';

export function ChartCard({ title, detail, children }) {
  return (
    <Card>
      <Row justify="space-between" gap="xs" isWrapping>
        <AppText role="heading" variant="label">
          {title}
        </AppText>
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      </Row>
      {children}
    </Card>
  );
}
