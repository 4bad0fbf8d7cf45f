import { type ProviderFacts, providerFactsSchema } from '@petcare/domain/directory/provider';
import type { Position } from '@petcare/domain/geo/position';
import type { ClipboardEvent, ReactElement } from 'react';
import { NumberInput, TextInput } from 'react-admin';
import { useFormContext, useWatch } from 'react-hook-form';

import { FieldRow, Section } from '../design/section';
import { PinMap } from '../map/pin-map';
import { pastedPosition } from './pasted-position';

const positionSchema = providerFactsSchema.pick({ lat: true, lng: true });

/** The map and the two boxes of any form with `lat` and `lng`. */
export function PositionInputs(): ReactElement {
  const { setValue } = useFormContext<Position>();
  const [lat, lng] = useWatch<Position, ['lat', 'lng']>({ name: ['lat', 'lng'] });
  const position = positionSchema.safeParse({ lat, lng }).data;

  function place(to: Position): void {
    for (const axis of ['lat', 'lng'] as const)
      setValue(axis, Number(to[axis].toFixed(6)), { shouldDirty: true, shouldValidate: true });
  }

  function takePaste(event: ClipboardEvent): void {
    const pasted = pastedPosition(event.clipboardData.getData('text'));
    if (!pasted) return;
    event.preventDefault();
    place(pasted);
  }

  return (
    <>
      <PinMap position={position} onPlace={place} />
      <FieldRow>
        <NumberInput source="lat" label="Latitude" onPaste={takePaste} />
        <NumberInput source="lng" label="Longitude" onPaste={takePaste} />
      </FieldRow>
    </>
  );
}

export function PositionSection(): ReactElement {
  const guessed = useWatch<ProviderFacts, 'districtGuessed'>({ name: 'districtGuessed' });
  return (
    <Section
      title="Position"
      note="Click the map or drag the pin. For an exact spot, paste coordinates or a Google Maps link into either box."
    >
      <PositionInputs />
      <TextInput source="address" multiline />
      <FieldRow>
        <TextInput
          source="district"
          helperText={guessed ? 'Guessed from the position' : 'Leave empty to guess it'}
        />
        <TextInput source="province" />
      </FieldRow>
    </Section>
  );
}
