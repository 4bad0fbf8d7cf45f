import { defineTopic } from '../define-topic';

export const validation = defineTopic({
  en: {
    required: 'Fill this in',
    tooShort: 'Use at least {{limit}} characters',
    tooLong: 'Use at most {{limit}} characters',
    tooSmall: 'Enter {{limit}} or more',
    tooBig: 'Enter {{limit}} or less',
    number: 'Enter a number',
    wholeNumber: 'Enter a whole number',
    email: 'Enter an e-mail address, like name@example.com',
    date: 'Enter a real date',
    invalid: 'Check this value',
    // A schema names one of these with `params: { reason }` on a refinement.
    reasons: {
      futureDate: 'This date is in the future',
      ageNeeded: 'Enter the years, the months or both',
      sixDigits: 'Enter the 6 digits from the e-mail',
    },
  },
  th: {
    required: 'โปรดกรอกข้อมูลนี้',
    tooShort: 'ต้องมีอย่างน้อย {{limit}} ตัวอักษร',
    tooLong: 'ต้องไม่เกิน {{limit}} ตัวอักษร',
    tooSmall: 'ต้องไม่น้อยกว่า {{limit}}',
    tooBig: 'ต้องไม่เกิน {{limit}}',
    number: 'โปรดกรอกเป็นตัวเลข',
    wholeNumber: 'โปรดกรอกเป็นจำนวนเต็ม',
    email: 'โปรดกรอกอีเมลให้ถูกต้อง เช่น name@example.com',
    date: 'โปรดกรอกวันที่ให้ถูกต้อง',
    invalid: 'โปรดตรวจสอบข้อมูลนี้',
    reasons: {
      futureDate: 'วันที่ต้องไม่เกินวันนี้',
      ageNeeded: 'โปรดกรอกอายุเป็นปีหรือเดือน',
      sixDigits: 'โปรดกรอกรหัส 6 หลักจากอีเมล',
    },
  },
});
