import type { CodeLanguage } from '@sro/domain/accounts/schemas';

const APP = 'Supplier Retail Ordering';

export function codeMessage(language: CodeLanguage, code: string, minutes: number): { subject: string; text: string } {
  return {
    en: {
      subject: 'Your sign-in code',
      text: `${code} is your ${APP} sign-in code. It lasts ${minutes} minutes. Do not share it.`,
    },
    es: {
      subject: 'Tu código de acceso',
      text: `${code} es tu código de acceso a ${APP}. Dura ${minutes} minutos. No lo compartas.`,
    },
    vi: {
      subject: 'Mã đăng nhập của bạn',
      text: `${code} là mã đăng nhập ${APP} của bạn, có hiệu lực ${minutes} phút. Đừng chia sẻ mã này.`,
    },
  }[language];
}
