import {z} from 'zod';

import type {Language} from '../format';
import {codeSchema} from './text';

/** States and union territories by ISO 3166-2:IN code. */
export const STATE_NAMES = {
  AN: {en: 'Andaman and Nicobar Islands', hi: 'अंडमान और निकोबार द्वीपसमूह'},
  AP: {en: 'Andhra Pradesh', hi: 'आंध्र प्रदेश'},
  AR: {en: 'Arunachal Pradesh', hi: 'अरुणाचल प्रदेश'},
  AS: {en: 'Assam', hi: 'असम'},
  BR: {en: 'Bihar', hi: 'बिहार'},
  CH: {en: 'Chandigarh', hi: 'चंडीगढ़'},
  CG: {en: 'Chhattisgarh', hi: 'छत्तीसगढ़'},
  DH: {
    en: 'Dadra and Nagar Haveli and Daman and Diu',
    hi: 'दादरा और नगर हवेली और दमन और दीव',
  },
  DL: {en: 'Delhi', hi: 'दिल्ली'},
  GA: {en: 'Goa', hi: 'गोवा'},
  GJ: {en: 'Gujarat', hi: 'गुजरात'},
  HR: {en: 'Haryana', hi: 'हरियाणा'},
  HP: {en: 'Himachal Pradesh', hi: 'हिमाचल प्रदेश'},
  JK: {en: 'Jammu and Kashmir', hi: 'जम्मू और कश्मीर'},
  JH: {en: 'Jharkhand', hi: 'झारखंड'},
  KA: {en: 'Karnataka', hi: 'कर्नाटक'},
  KL: {en: 'Kerala', hi: 'केरल'},
  LA: {en: 'Ladakh', hi: 'लद्दाख'},
  LD: {en: 'Lakshadweep', hi: 'लक्षद्वीप'},
  MP: {en: 'Madhya Pradesh', hi: 'मध्य प्रदेश'},
  MH: {en: 'Maharashtra', hi: 'महाराष्ट्र'},
  MN: {en: 'Manipur', hi: 'मणिपुर'},
  ML: {en: 'Meghalaya', hi: 'मेघालय'},
  MZ: {en: 'Mizoram', hi: 'मिज़ोरम'},
  NL: {en: 'Nagaland', hi: 'नागालैंड'},
  OD: {en: 'Odisha', hi: 'ओडिशा'},
  PY: {en: 'Puducherry', hi: 'पुडुचेरी'},
  PB: {en: 'Punjab', hi: 'पंजाब'},
  RJ: {en: 'Rajasthan', hi: 'राजस्थान'},
  SK: {en: 'Sikkim', hi: 'सिक्किम'},
  TN: {en: 'Tamil Nadu', hi: 'तमिलनाडु'},
  TS: {en: 'Telangana', hi: 'तेलंगाना'},
  TR: {en: 'Tripura', hi: 'त्रिपुरा'},
  UP: {en: 'Uttar Pradesh', hi: 'उत्तर प्रदेश'},
  UK: {en: 'Uttarakhand', hi: 'उत्तराखंड'},
  WB: {en: 'West Bengal', hi: 'पश्चिम बंगाल'},
} satisfies Record<string, Record<Language, string>>;

export type StateCode = keyof typeof STATE_NAMES;
export const STATE_CODES = Object.keys(STATE_NAMES) as StateCode[];

export const stateSchema = codeSchema.pipe(
  z.enum(STATE_CODES, {error: 'not_in_list'}),
);
