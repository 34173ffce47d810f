// The phone's entry: the app, handed the real services.
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { OhtliApp } from './App';
import { phoneServices } from './services/phone';
import { crashlyticsReporter } from './services/phone/crashlytics';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('Build with EXPO_PUBLIC_SERVER_URL set');

const services = { ...phoneServices(serverUrl), crashes: crashlyticsReporter };

registerRootComponent(() => createElement(OhtliApp, { services }));
