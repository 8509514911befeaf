import { ExportError } from '@/src/formats/export-error';

export function getNoSpaceMessage(noun: string): string {
  return `Not enough space to create the ${noun}.`;
}

export function getShareFailureMessage(noun: string, error: unknown, isDiskFull: boolean): string {
  if (error instanceof ExportError) return error.message;
  return isDiskFull ? getNoSpaceMessage(noun) : `The ${noun} couldn’t be shared. Try again.`;
}
