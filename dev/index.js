import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Desk from './desk/Desk.jsx';
import { isDesk } from './settings.js';
import startPhone from './startPhone.js';

if (isDesk) registerRootComponent(Desk);
else startPhone();
