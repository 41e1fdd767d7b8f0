import type { RefusalDefinitions } from '@contract/definitions';

export const surveyAdminRefusals = {
  survey_questions_locked: {
    code: 'aborted',
    ja: '回答があるため、質問は変更できません。新しいアンケートを作成してください。',
    en: 'The questions cannot change once there are answers. Create a new survey instead.',
  },
} satisfies RefusalDefinitions;
