import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';

import { RADIUS } from '../../theme/layout';
import { getColor } from '../../theme/theme';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { FocusScrollView } from '../FocusScrollView';
import { useBottomPadding } from '../Screen';
import { Heading } from '../Text';
import { Overlay, type OverlayProps } from './Overlay';

interface DialogProps extends OverlayProps {
  title: string;
}

/** A centered card that stays above the keyboard and scrolls when it is too tall. */
export function Dialog({ title, children, ...overlayProps }: DialogProps) {
  const marginBottom = useBottomPadding(8);
  return (
    <Overlay {...overlayProps}>
      <KeyboardAvoidingView behavior="padding" style={styles.viewport}>
        <Card role="dialog" aria-label={title} style={{ marginBottom }}>
          <FocusScrollView style={styles.scroller} contentStyle={styles.content}>
            <Heading>{title}</Heading>
            {children}
          </FocusScrollView>
        </Card>
      </KeyboardAvoidingView>
      <DoubleTapGuard />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 24,
    pointerEvents: 'box-none',
  },
  scroller: { flexGrow: 0 },
  content: { gap: 12, padding: 22 },
});

const Card = styled.View`
  width: 100%;
  max-width: 440px;
  flex-shrink: 1;
  overflow: hidden;
  border-radius: ${RADIUS.card}px;
  background-color: ${getColor('surface')};
`;
