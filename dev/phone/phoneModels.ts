import { createContext } from 'react';

export const PHONE_MODELS = {
  standard: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 54, right: 0, bottom: 34, left: 0 },
    cornerRadius: 52,
  },
  small: {
    frame: { x: 0, y: 0, width: 375, height: 667 },
    insets: { top: 20, right: 0, bottom: 0, left: 0 },
    cornerRadius: 0,
  },
};

export type PhoneModelName = keyof typeof PHONE_MODELS;

export const PhoneModelContext = createContext(PHONE_MODELS.standard);

/** The scale of Dynamic Type's largest accessibility size. */
export const LARGEST_FONT_SCALE = 3.571;
