import React from 'react';

export const Card = ({title, children}) => (
  <section aria-label={title}>
    <h2>{title}</h2>
    {children}
  </section>
);

export const Labelled = ({label, children}) => (
  <label className="field">
    <span>{label}</span>
    {children}
  </label>
);

export const Switch = ({label, isOn, onChange}) => (
  <label className="switch">
    {label}
    <input
      type="checkbox"
      checked={isOn}
      onChange={event => onChange(event.target.checked)}
    />
  </label>
);

/** A button for each `label: phone => …` in `actions`. */
export const Buttons = ({actions, play}) => (
  <div className="line">
    {Object.entries(actions).map(([label, action]) => (
      <button key={label} type="button" onClick={() => play(action)}>
        {label}
      </button>
    ))}
  </div>
);

export const AppSelect = ({label, state}) => (
  <Labelled label={label}>
    <select name="packageName" required>
      {state.apps
        .filter(app => !state.uninstalled.includes(app.packageName))
        .map(app => (
          <option key={app.packageName} value={app.packageName}>
            {app.label}
          </option>
        ))}
    </select>
  </Labelled>
);

export const Form = ({onSubmit, children}) => {
  const submit = event => {
    event.preventDefault();
    onSubmit(Object.fromEntries(new FormData(event.target)));
  };
  return <form onSubmit={submit}>{children}</form>;
};
