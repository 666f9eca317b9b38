import { messageOf, Problem } from '@compliance/domain/records/problem';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from './Button';
import { useHost } from './host';
import { Icon, type IconShape } from './Icon';
import { Row, Stack } from './layout';
import { Notice } from './Notice';
import { Text } from './Text';
import { useTheme } from './theme';

/** A spinner that showed for less time would only flash, and rendering it would delay the data. */
const spinnerDelayMs = 400;

export function Loading({ label = 'Loading' }: { label?: string }) {
  const theme = useTheme();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), spinnerDelayMs);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Row accessible role="progressbar" aria-label={label} aria-busy justify="center" style={styles.loading}>
      {isSlow && <ActivityIndicator aria-hidden color={theme.quiet} />}
      {isSlow && <Text colour="quiet">{label}…</Text>}
    </Row>
  );
}

interface EmptyProps {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: IconShape;
  action?: ReactNode;
}

export function Empty({ title, message, icon, action }: EmptyProps) {
  return (
    <Stack align="center" style={styles.empty}>
      {icon && <Icon icon={icon} colour="quiet" size={32} />}
      <Stack gap={4} style={styles.words}>
        <Text size="section" bold style={styles.centred}>
          {title}
        </Text>
        {message ? (
          <Text colour="quiet" style={styles.centred}>
            {message}
          </Text>
        ) : null}
      </Stack>
      {action ? (
        <Row wrap justify="center">
          {action}
        </Row>
      ) : null}
    </Stack>
  );
}

export function Failed({ error, onRetry }: { error: unknown; onRetry?(): unknown }) {
  const { offline } = useHost();
  const final = error instanceof Problem && [400, 403, 404].includes(error.status);
  if (offline && !final) {
    return <Notice tone="neutral">This is not saved on this device. It will load when you are back online.</Notice>;
  }
  return (
    <Notice urgent tone="danger" actions={onRetry && !final && <Button label="Try again" onPress={onRetry} />}>
      {messageOf(error)}
    </Notice>
  );
}

interface LoadedProps<T> {
  query: { data: T | undefined; error?: unknown; refetch(): unknown };
  children(data: T): ReactNode;
}

/** Shows a request's data once there is any, and until then that it is loading or has failed. */
export function Loaded<T>({ query, children }: LoadedProps<T>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <Failed error={query.error} onRetry={query.refetch} /> : <Loading />;
}

const styles = StyleSheet.create({
  loading: { minHeight: 72, paddingVertical: 24 },
  empty: { paddingVertical: 48 },
  words: { width: '100%', maxWidth: 440 },
  centred: { textAlign: 'center' },
});
