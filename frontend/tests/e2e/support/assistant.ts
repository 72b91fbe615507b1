import { callApi, createStudent } from './accounts';

/** Creates a student who has agreed to the assistant and asked "Question 1" to "Question <count>" today. */
export async function createStudentWithQuestions(count: number) {
  const student = await createStudent({ hasAssistantConsent: true, timezone: 'Asia/Riyadh' });
  for (let number = 1; number <= count; number++) {
    await callApi(student, 'POST', '/assistant', { text: `Question ${number}` });
  }
  return student;
}
