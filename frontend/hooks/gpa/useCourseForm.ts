import { useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { editGpa } from '../../services/gpa/edits';
import { MAX_COURSE_COUNT } from '../../utils/gpa/limits';
import type { GpaCourse, GpaCourseChange, GpaTerm } from '../../utils/gpa/types';
import { useDraftForm } from '../useDraftForm';
import { type CourseFields, courseSchema, type CourseValues } from './formSchemas';
import { useGpa } from './useGpa';

const DEFAULT_CREDITS = 3;

export type CourseForm = {
  form: UseFormReturn<CourseValues, unknown, CourseFields>;
  saveAndClose: () => void;
  /** Saves a new course and empties the form, apart from the credits. */
  saveAndContinue: () => void;
};

function buildBlankValues(credits: number): CourseValues {
  return { name: '', credits: String(credits), grade: '', replacesId: '' };
}

/** Only changed fields are sent, so that another device's edits to the other fields survive. */
function pickChangedFields(fields: CourseFields, original: GpaCourse): GpaCourseChange {
  return Object.fromEntries(
    Object.entries(fields).filter(([key, value]) => value !== original[key as keyof CourseFields]),
  );
}

/** The form for `course`, or for new courses of `term`. */
export function useCourseForm(term: GpaTerm, course: GpaCourse | undefined): CourseForm {
  const navigation = useNavigation();
  const allCourses = useGpa().summary.terms.flatMap((item) => item.term.courses);
  const lastCourse = term.courses.at(-1) ?? allCourses.at(-1);
  const [original] = useState(course);
  const isContinuing = useRef(false);

  async function saveCourse(fields: CourseFields, idempotencyKey: string): Promise<void> {
    if (original) {
      const change = pickChangedFields(fields, original);
      if (Object.keys(change).length > 0) {
        await editGpa({ type: 'update_course', termId: term.id, courseId: original.id, course: change });
      }
      return navigation.goBack();
    }
    // A draft that survives its save, because the app was killed, names the same course when it is saved again.
    await editGpa({ type: 'add_course', termId: term.id, courseId: idempotencyKey, course: fields });
    if (!isContinuing.current || term.courses.length + 1 >= MAX_COURSE_COUNT) return navigation.goBack();
    void notificationAsync(NotificationFeedbackType.Success);
    form.setFocus('name');
    form.reset(buildBlankValues(fields.credits));
  }

  const { form, submit } = useDraftForm({
    draftName: `gpa-course:${course?.id ?? term.id}`,
    schema: courseSchema,
    defaultValues: course
      ? { name: course.name, credits: String(course.credits), grade: course.grade, replacesId: course.replacesId }
      : buildBlankValues(lastCourse?.credits ?? DEFAULT_CREDITS),
    onSubmit: saveCourse,
  });

  function submitForm(shouldContinue: boolean): void {
    isContinuing.current = shouldContinue;
    void submit();
  }

  return { form, saveAndClose: () => submitForm(false), saveAndContinue: () => submitForm(true) };
}
