paths:
  /gpa/terms:
    get:
      operationId: getGpaRecord
      summary: Get the account's GPA record.
      x-access: account
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GpaRecord' }
    put:
      operationId: applyGpaOperations
      summary: Apply operations in order, and get the merged record.
      description: |
        An operation changes only the fields that it has; of two changes to one field, the later to arrive stays.
        An operation whose `id` is among the account's last 10,000 is not applied again, and keeps its outcome.
        An operation that cannot be applied is listed in `rejections`, and the others still apply.
        A body that violates this schema is refused whole. After a change the server sends `gpa:changed` to the account's sockets.
      x-access: student
      x-rate-limit: 240
      x-max-body-bytes: 131072
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GpaBatch' }
      responses:
        '200':
          description: The merged record and the rejected operations.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GpaBatchResult' }
components:
  schemas:
    GpaGrade:
      type: string
      enum: [A+, A, A-, B+, B, B-, C+, C, C-, D+, D, F, pass, no_credit, withdrawn, in_progress]
      x-enum-varnames: [APlus, A, AMinus, BPlus, B, BMinus, CPlus, C, CMinus, DPlus, D, F, Pass, NoCredit, Withdrawn, InProgress]
    GpaRecord:
      type: object
      required: [scale, terms]
      properties:
        scale: { $ref: '#/components/schemas/GpaScale' }
        starting: { $ref: '#/components/schemas/GpaFigure' }
        target: { $ref: '#/components/schemas/GpaFigure' }
        terms:
          description: Oldest first. The 10 most recently deleted terms stay, outside the limit, so that deletion can be undone.
          type: array
          items: { $ref: '#/components/schemas/GpaTerm' }
    GpaFigure:
      description: |
        A GPA with a credit total. As `starting` it sums up earlier terms; as `target` it is the goal after that many
        more credits. In an operation, 0 credits removes it.
      type: object
      required: [gpa, credits, scale]
      properties:
        gpa: { type: number, format: double, minimum: 0, maximum: 5, description: At most 3 decimals. }
        credits: { type: number, format: double, minimum: 0, maximum: 1000, description: At most 2 decimals. }
        scale: { $ref: '#/components/schemas/GpaScale' }
    GpaTerm:
      type: object
      required: [id, name, order, courses]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        order: { type: integer, description: The index in `terms`. }
        deletedRevision: { type: integer, description: Present on a deleted term; larger is more recent. }
        courses:
          description: The 10 most recently deleted courses stay, outside the limit.
          type: array
          items: { $ref: '#/components/schemas/GpaCourse' }
    GpaCourse:
      type: object
      required: [id, name, credits, grade, included, replacesId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        credits: { type: number, format: double }
        grade: { $ref: '#/components/schemas/GpaGrade' }
        included: { type: boolean, description: False while the what-if toggle excludes the course. }
        replacesId: { type: string, description: "The earlier attempt at this course, or empty." }
        deletedRevision: { type: integer, description: Present on a deleted course; larger is more recent. }
    GpaOperationType:
      type: string
      enum: [add_term, rename_term, move_term, delete_term, restore_term, add_course, update_course, delete_course, restore_course, update_settings]
    GpaOperation:
      description: |
        Term operations need `termId`; course operations need `termId` and `courseId`. The client chooses all IDs.
        `add_term` and `rename_term` need `termName`, `move_term` needs `beforeTermId`, and `add_course` needs credits and a grade.
      type: object
      required: [id, type]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/GpaOperationType' }
        termId: { $ref: '#/components/schemas/Id' }
        termName: { type: string, minLength: 1, maxLength: 40 }
        beforeTermId: { $ref: '#/components/schemas/Id' }
        courseId: { $ref: '#/components/schemas/Id' }
        course: { $ref: '#/components/schemas/GpaCourseChange' }
        settings: { $ref: '#/components/schemas/GpaSettingsChange' }
    GpaCourseChange:
      type: object
      properties:
        name: { type: string, maxLength: 80 }
        credits: { type: number, format: double, minimum: 0.5, maximum: 10, description: At most 2 decimals. }
        grade: { $ref: '#/components/schemas/GpaGrade' }
        included: { type: boolean }
        replacesId: { type: string, maxLength: 36, pattern: '^([0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})?$' }
    GpaSettingsChange:
      type: object
      properties:
        scale: { $ref: '#/components/schemas/GpaScale' }
        starting: { $ref: '#/components/schemas/GpaFigure' }
        target: { $ref: '#/components/schemas/GpaFigure' }
    GpaBatch:
      type: object
      required: [operations]
      properties:
        operations: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/GpaOperation' } }
    GpaRejectionCode:
      type: string
      enum: [invalid_operation, term_deleted, course_deleted, too_many_terms, too_many_courses]
    GpaRejection:
      type: object
      required: [operationId, code]
      properties:
        operationId: { $ref: '#/components/schemas/Id' }
        code: { $ref: '#/components/schemas/GpaRejectionCode' }
    GpaBatchResult:
      type: object
      required: [record, rejections]
      properties:
        record: { $ref: '#/components/schemas/GpaRecord' }
        rejections: { type: array, items: { $ref: '#/components/schemas/GpaRejection' } }
    GpaLimits:
      description: The number of terms in a record and of courses in a term, deleted ones aside.
      type: object
      properties:
        termCount: { type: integer, maximum: 60 }
        courseCount: { type: integer, maximum: 30 }
