export type PrintingServices = object;
