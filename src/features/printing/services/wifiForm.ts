import { object, string, type InferType } from 'yup';

import { codeRule, REQUIRED_MESSAGE } from '../../../domain';
import type { NewPrinter } from './settings';

const MAX_PORT = 65_535;
const MAX_OCTET = 255;

function isIpv4Address(text: string): boolean {
  return /^\d{1,3}(\.\d{1,3}){3}$/.test(text) && text.split('.').every((octet) => Number(octet) <= MAX_OCTET);
}

const isPort = (text: string) => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_PORT;

const requiredRule = string().trim().required(REQUIRED_MESSAGE);

export const wifiFormSchema = object({
  host: requiredRule.test('ipv4', 'printing.form.hostInvalid', isIpv4Address),
  port: requiredRule.test('port', 'printing.form.portInvalid', isPort),
  name: codeRule,
});

export type WifiFormValues = InferType<typeof wifiFormSchema>;

export const INITIAL_WIFI_FORM: WifiFormValues = { host: '', port: '9100', name: '' };

export function createWifiPrinter({ host, port, name }: WifiFormValues, defaultName: string): NewPrinter {
  // Self-test pages print "192.168.001.087", and resolvers read an octet with a leading zero as octal.
  const decimalHost = host.split('.').map(Number).join('.');
  return { name: name || defaultName, transport: 'wifi', address: `${decimalHost}:${Number(port)}` };
}
