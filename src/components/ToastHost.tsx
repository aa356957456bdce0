import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import styled from 'styled-components/native';

import type { ToastName } from '../services/showToast';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { ColorName } from '../theme/colors';
import { MAX_CONTENT_WIDTH, RADIUS } from '../theme/layout';
import { Fill } from './containers';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ERROR_STYLE = { icon: TriangleAlert, fill: 'red', content: 'onRed' } as const;
const WARNING_STYLE = { icon: Info, fill: 'accentTint', content: 'text' } as const;

const TOAST_STYLES: Record<ToastName, typeof ERROR_STYLE | typeof WARNING_STYLE> = {
  saveFailed: ERROR_STYLE,
  shareFailed: ERROR_STYLE,
  eraseFailed: ERROR_STYLE,
  zeroBesideWinner: WARNING_STYLE,
  pointsLimit: WARNING_STYLE,
};

const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }: ToastConfigParams<{ name: ToastName }>) =>
    isVisible && <ToastMessage name={props.name} />,
};

/** Render it once, after the navigator, so that a toast appears above every overlay. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} type="message" topOffset={top + 8} />;
}

/** A tap dismisses the toast, which can cover the app bar or Undo. */
function ToastMessage({ name }: { name: ToastName }) {
  const { t } = useTranslation();
  const { icon, fill, content } = TOAST_STYLES[name];
  const message = t(`toast.${name}`);
  useAnnouncement(message);

  return (
    <Container role="alert" label={message} $fill={fill} onPress={() => Toast.hide()}>
      <Icon icon={icon} color={content} />
      <Fill>
        <Text variant="label" color={content}>
          {message}
        </Text>
      </Fill>
    </Container>
  );
}

const Container = styled(Touchable)<{ $fill: ColorName }>`
  width: 92%;
  max-width: ${MAX_CONTENT_WIDTH}px;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 16px;
  border-radius: ${RADIUS.key}px;
  background-color: ${({ $fill, theme }) => theme.colors[$fill]};
`;
