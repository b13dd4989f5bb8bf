import React from 'react';

export function PanelSection({ title, children }) {
  return (
    <section>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

/** A checkbox for one boolean of a fake's `faults`. */
export function FaultToggle({ label, faults, name }) {
  return (
    <label>
      <input
        type="checkbox"
        defaultChecked={faults[name]}
        onChange={event => {
          faults[name] = event.target.checked;
        }}
      />
      {label}
    </label>
  );
}
