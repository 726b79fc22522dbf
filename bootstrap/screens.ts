import type {ComponentType} from 'react';
import type {ScreenName, ScreenProps} from '../services/navigator';
import {About} from '../views/about/About';
import {Calibration} from '../views/calibration/Calibration';
import {Drive} from '../views/drive/Drive';
import {History} from '../views/history/History';
import {Home} from '../views/home/Home';
import {Language} from '../views/language/Language';
import {LegalDocument} from '../views/legal-document/LegalDocument';
import {Permissions} from '../views/permissions/Permissions';
import {Premium} from '../views/premium/Premium';
import {SafetyNotice} from '../views/safety-notice/SafetyNotice';
import {Settings} from '../views/settings/Settings';
import {SoundPacks} from '../views/sound-packs/SoundPacks';
import {StorageError} from '../views/storage-error/StorageError';
import {Summary} from '../views/summary/Summary';
import {Units} from '../views/units/Units';
import {VehicleForm} from '../views/vehicle-form/VehicleForm';
import {Vehicles} from '../views/vehicles/Vehicles';

export interface ScreenDefinition<Name extends ScreenName> {
  Component: ComponentType<ScreenProps[Name]>;
  /**
   * `titled` and `untitled` are portrait, with and without the native top bar.
   * `camera` is landscape, full screen and always dark.
   */
  layout: 'titled' | 'untitled' | 'camera';
}

export const SCREENS: {[Name in ScreenName]: ScreenDefinition<Name>} = {
  About: {Component: About, layout: 'titled'},
  Calibration: {Component: Calibration, layout: 'camera'},
  Drive: {Component: Drive, layout: 'camera'},
  History: {Component: History, layout: 'titled'},
  Home: {Component: Home, layout: 'untitled'},
  Language: {Component: Language, layout: 'titled'},
  LegalDocument: {Component: LegalDocument, layout: 'titled'},
  Permissions: {Component: Permissions, layout: 'untitled'},
  Premium: {Component: Premium, layout: 'untitled'},
  SafetyNotice: {Component: SafetyNotice, layout: 'untitled'},
  Settings: {Component: Settings, layout: 'titled'},
  SoundPacks: {Component: SoundPacks, layout: 'titled'},
  StorageError: {Component: StorageError, layout: 'untitled'},
  Summary: {Component: Summary, layout: 'titled'},
  Units: {Component: Units, layout: 'titled'},
  VehicleForm: {Component: VehicleForm, layout: 'untitled'},
  Vehicles: {Component: Vehicles, layout: 'titled'},
};

export const SCREEN_NAMES = Object.keys(SCREENS) as ScreenName[];
