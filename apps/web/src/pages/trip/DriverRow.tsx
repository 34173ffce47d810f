// Who is driving, in which vehicle, with which plate.
import { nameOfVehicle, type SharedTrip } from '@ohtli/contract';
import { star } from 'ionicons/icons';
import { useState } from 'react';
import { Glyph } from '../../components/Glyph';
import { language } from '../../language';
import { WORDS } from './words';

export function DriverRow({
  trip: { driver, vehicleType },
}: {
  trip: SharedTrip;
}) {
  const [brokenPhoto, setBrokenPhoto] = useState<string>();
  if (!driver) return null;
  return (
    <div className="flex items-center gap-3">
      <span
        aria-hidden
        className="relative grid size-14 shrink-0 place-items-center overflow-hidden rounded-full bg-action text-lead font-bold text-on-action"
      >
        {[...driver.firstName][0]}
        {brokenPhoto !== driver.photoUrl && (
          <img
            src={driver.photoUrl}
            alt=""
            className="absolute inset-0 size-full object-cover"
            onError={() => setBrokenPhoto(driver.photoUrl)}
          />
        )}
      </span>
      <div className="min-w-0 flex-1">
        <p className="flex flex-wrap items-center gap-x-1">
          <span className="min-w-0 font-bold">{driver.firstName}</span>
          <Glyph icon={star} className="size-3.5 text-warning" />
          <span className="sr-only">{WORDS.rating}</span>
          <span className="text-secondary text-muted">
            {driver.rating.toFixed(1)}
          </span>
        </p>
        <p className="text-secondary text-muted">
          {nameOfVehicle(vehicleType, language)} · {driver.vehicleMake}{' '}
          {driver.vehicleColor}
        </p>
      </div>
      <p className="shrink-0 rounded-lg border-2 border-ink px-2 py-1 text-lead font-bold tracking-wide">
        <span className="sr-only">{WORDS.plate} </span>
        {driver.plate}
      </p>
    </div>
  );
}
