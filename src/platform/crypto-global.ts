import { randomUUID } from 'expo-crypto';

// Hermes has no global crypto, and ical-generator calls its randomUUID for each event.
globalThis.crypto ??= { randomUUID } as Crypto;
