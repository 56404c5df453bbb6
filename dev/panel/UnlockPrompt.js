import React from 'react';
import {Buttons} from './Controls';

/** The phone's screen lock, while the app is waiting for it. */
const UnlockPrompt = ({phone, play}) => (
  <section className="on-screen system-screen" aria-label="Screen lock">
    <h2>Unlock History</h2>
    <p>On a phone, this takes the owner’s fingerprint, face or PIN.</p>
    <Buttons
      actions={{
        'Give the right PIN': () => phone.prompt.answer(true),
        'Back out': () => phone.prompt.answer(false),
      }}
      play={play}
    />
  </section>
);

export default UnlockPrompt;
