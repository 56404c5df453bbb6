import {createSlice} from '@reduxjs/toolkit';
import {FRESH_VALUES} from '../services/values/Shapes';

// Mirrors the stored values: rules, settings, sessions and the app's own notes.
const slice = createSlice({
  name: 'saved',
  initialState: FRESH_VALUES,
  reducers: {
    valuesChanged: (state, {payload}) => Object.assign(state, payload),
  },
});

export const {valuesChanged} = slice.actions;
export default slice.reducer;
