import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { Button } from '../Button';
import { Column } from '../containers';
import { DoubleTapGuard } from '../DoubleTapGuard';
import { Heading, Text } from '../Text';
import { BottomSheet } from './BottomSheet';

interface ListSheetProps {
  title: string;
  subtitle?: string;
  /** Defaults to "Done". */
  closeLabel?: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet whose title and content scroll above a fixed close button. */
export function ListSheet({ title, subtitle, closeLabel, onClose, children }: ListSheetProps) {
  const { t } = useTranslation();
  return (
    <BottomSheet label={title} onClose={onClose}>
      <Scroller alwaysBounceVertical={false}>
        <Content $gap={12}>
          <Column $gap={0}>
            <Heading>{title}</Heading>
            {subtitle && (
              <Text variant="secondary" color="textMuted">
                {subtitle}
              </Text>
            )}
          </Column>
          {children}
        </Content>
      </Scroller>
      <CloseButton label={closeLabel ?? t('common.done')} variant="secondary" onPress={onClose} />
      <DoubleTapGuard />
    </BottomSheet>
  );
}

const Scroller = styled.ScrollView`
  flex-grow: 0;
`;

const Content = styled(Column)`
  padding: 4px 16px 8px;
`;

const CloseButton = styled(Button)`
  margin: 8px 16px 4px;
`;
