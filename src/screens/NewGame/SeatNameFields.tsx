import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { Column } from '../../components/containers';
import { NameField, type NameFieldHandle } from '../../components/NameField';
import { RecentNames } from './RecentNames';
import type { NewGameForm } from './useNewGameForm';
import type { RecentSetups } from './useRecentSetups';

interface SeatNameFieldsProps {
  form: NewGameForm;
  recentSetups: RecentSetups;
}

export function SeatNameFields({ form, recentSetups }: SeatNameFieldsProps) {
  const fieldsRef = useRef<(NameFieldHandle | null)[]>([]);
  const [focusedPosition, setFocusedPosition] = useState<number | null>(null);
  const lastPosition = form.texts.length - 1;
  // A field that the stepper removes reports no blur.
  if (focusedPosition !== null && focusedPosition > lastPosition) {
    setFocusedPosition(null);
  }
  const targetPosition = focusedPosition ?? form.findDefaultPosition();

  function changeFocus(position: number, isFocused: boolean) {
    setFocusedPosition((current) => {
      if (isFocused) return position;
      return current === position ? null : current;
    });
  }

  function focusNextField(position: number) {
    if (position === lastPosition) Keyboard.dismiss();
    else fieldsRef.current[position + 1]?.focus();
  }

  function fillSeat(position: number, name: string) {
    form.setText(position, name);
    // Without the blur, the next chip would overwrite this name.
    Keyboard.dismiss();
  }

  return (
    <Column $gap={10}>
      {form.texts.map((text, position) => (
        <NameField
          key={position}
          ref={(field) => {
            fieldsRef.current[position] = field;
          }}
          position={position}
          value={text}
          returnKeyType={position === lastPosition ? 'done' : 'next'}
          onChangeText={(newText) => form.setText(position, newText)}
          onFocusChange={(isFocused) => changeFocus(position, isFocused)}
          onSubmitEditing={() => focusNextField(position)}
        />
      ))}
      <RecentNames
        recentSetups={recentSetups}
        excludedNames={[...form.setup.names, ...form.defaultNames]}
        onSelect={targetPosition === null ? undefined : (name) => fillSeat(targetPosition, name)}
      />
    </Column>
  );
}
