import {matchHolderName} from './compare-names';

const compareNames = (name, holderName) =>
  matchHolderName(holderName, {name, shop_name: 'Example Store'});

test.each([
  ['Sample Agent', 'Mr. Agent Sample'],
  ['Sample Agent', 'SAMPLEAGENT'],
  ['Lakshmi', 'LAXMI'],
  ['Mohammed Irfan', 'MD IRFAAN'],
  ['Mohd. Anwar', 'MUHAMMAD ANVAR'],
  ['Sriram', 'SRI RAM'],
  ['Geeta Poonia', 'SMT GITA PUNIA'],
  ['Ramesh Suresh Patil', 'PATIL RAMESH SURESH'],
  ['Patil Ramesh Suresh', 'RAMESH SURESH PATIL'],
  ['Ramesh Kumar Patel', 'PATEL RAMESHKUMAR'],
  ['Om Prakash', 'OMPRAKASH'],
  ['V. Arun', 'ARUN V'],
  ['सुरेश यादव', 'सुरेश यादव'],
])('agent "%s" is the same as holder "%s"', (name, holderName) => {
  expect(compareNames(name, holderName)).toBe('same');
});

test.each([
  ['Ramesh Kumar', 'RAMESHKUMAR S'],
  ['Vijay Chaudhary', 'BIJOY CHOUDHURI'],
  ['Zafar', 'JAPHAR'],
  ['Karthik', 'S KARTHICK'],
  ['Ram Kumar Singh', 'R K S'],
  ['Sample Agent', 'S AGENT'],
  ['Anita Devi', 'SUNITA DEVI'],
  ['Raj Kumar', 'RAJ KUMARI'],
  ['Ramesh Kumar', 'SUNITA W/O RAMESH KUMAR'],
  ['Ramesh Suresh Patil', 'SURESH RAMESH PATIL'],
  ['Ramesh Suresh Patil', 'PATIL SURESH RAMESH'],
  ['Varun', 'V ARUN'],
  ['Tarun', 'ARUN T'],
  ['Kamala', 'KAMAL A'],
  ['Vijaya Kumar', 'VIJAY A KUMAR'],
  ['Dev Raj', 'RAJDEV'],
  ['MS Kumar', 'DR KUMAR'],
  ['MS Ravi Kumar', 'RAVI KUMAR'],
  ['Sri Devi', 'SMT DEVI'],
  ['Sri Ram Sharma', 'RAM SHARMA'],
  ['Mr Raj Kumar', 'MRS RAJ KUMAR'],
  ['Ramesh Kumar', 'RAMESH KUMAR AND SUNITA'],
  ['Mohammed Irfan', 'MAHMOOD IRFAN'],
  ['सुरेश यादव', 'SURESH YADAV'],
  ['सुरेश यादव', 'OTHER HOLDER'],
  ['सुरेश Kumar', 'KUMAR'],
])('agent "%s" and holder "%s" need an admin', (name, holderName) => {
  expect(compareNames(name, holderName)).toBe('uncertain');
});

// Many banks store the surname first, and two words do not show which of them it is.
test.each([
  ['Ramesh Patil', 'PATIL RAMESH'],
  ['Kondapalli Srinivas', 'SRINIVAS KONDAPALLI'],
  ['Ram Mohan', 'MOHAN RAM'],
])('agent "%s" is the same as the swapped "%s"', (name, holderName) => {
  expect(compareNames(name, holderName)).toBe('same');
});

test('a match with only the editable shop name needs an admin', () => {
  expect(compareNames('Sample Agent', 'EXAMPLE STORE')).toBe('uncertain');
});

test('names with no similar word are different', () => {
  expect(compareNames('Sample Agent', 'OTHER HOLDER')).toBe('different');
});
