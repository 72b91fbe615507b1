paths:
  /universities/{id}:
    get:
      operationId: getUniversity
      summary: Read a university with its averages.
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The university.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/University' }
  /universities/{id}/professors:
    get:
      operationId: listUniversityProfessors
      summary: List the approved professors of a university.
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/EntrySort' } }
        - { name: department, in: query, description: A value of `departments`., schema: { type: string, maxLength: 200 } }
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UniversityEntryPage' }
  /universities/{id}/courses:
    get:
      operationId: listUniversityCourses
      summary: List the approved courses of a university.
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: sort, in: query, schema: { $ref: '#/components/schemas/EntrySort' } }
        - { name: department, in: query, description: A value of `departments`., schema: { type: string, maxLength: 200 } }
        - $ref: '#/components/parameters/Page'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UniversityEntryPage' }
  /professors/{id}:
    get:
      operationId: getProfessor
      summary: Read a professor with the averages of each course and term. A merged ID gives the surviving entry.
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The professor.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Professor' }
  /courses/{id}:
    get:
      operationId: getCourse
      summary: Read a course with its averages and ranked professors. A merged ID gives the surviving entry.
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The course.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Course' }
  /me/saved-entries:
    get:
      operationId: listSavedEntries
      summary: List all of one's saved professors and courses, last saved first.
      x-access: account
      responses:
        '200':
          description: The only page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedEntryPage' }
  /me/saved-entries/{id}:
    put:
      operationId: saveEntry
      summary: Save a professor or a course. An account holds at most 100.
      x-access: student
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedEntryCreation' }
      responses:
        '204':
          description: The entry is saved.
    delete:
      operationId: unsaveEntry
      summary: Remove a saved professor or course.
      x-access: student
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The entry is not saved.
components:
  schemas:
    EntrySummary:
      description: A university, professor or course as one row of a list.
      type: object
      required: [id, type, name, nameAr, code, department, city, countryCode, status, score, reviewCount, takeAgainPct]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/EntryType' }
        name: { type: string, description: "For a course, its title." }
        nameAr: { type: string, description: Empty when unknown. }
        code: { type: string, description: Empty unless the entry is a course. }
        department: { type: string, description: "For a course, the letters of its code." }
        university: { $ref: '#/components/schemas/UniversitySummary' }
        city: { type: string }
        countryCode: { type: string }
        status: { $ref: '#/components/schemas/EntryStatus' }
        score: { type: number, format: double, nullable: true, description: The overall average; null with no reviews. }
        reviewCount: { type: integer }
        takeAgainPct: { type: integer, nullable: true, description: Null unless the entry is a reviewed professor. }
        avgDifficulty: { type: number, format: double, description: 'Only in the `easiest` order, for an entry with reviews.' }
    EntrySort:
      description: '`top` (the default) and `easiest` weigh the review count, and put entries with no reviews last.'
      type: string
      enum: [top, most_reviewed, easiest, name]
    UniversityEntryPage:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EntrySummary' } }
        nextPage: { type: string, nullable: true }
        departments: { type: array, items: { type: string }, description: On the first page only. }
    SavedEntryType: { type: string, enum: [professor, course] }
    SavedEntryCreation:
      type: object
      required: [targetType]
      properties:
        targetType: { $ref: '#/components/schemas/SavedEntryType' }
    SavedEntryPage:
      type: object
      required: [items, nextPage]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EntrySummary' } }
        nextPage: { type: string, nullable: true }
    StarCounts:
      description: The number of reviews whose overall score rounds to 1, 2, 3, 4 and 5.
      type: array
      items: { type: integer }
    TagCount:
      type: object
      required: [tag, count]
      properties:
        tag: { $ref: '#/components/schemas/ReviewTag' }
        count: { type: integer }
    GradeCount:
      type: object
      required: [letter, count]
      properties:
        letter: { type: string, description: 'A, B, C, D or F, plus and minus grades included.' }
        count: { type: integer }
    TermRating:
      type: object
      required: [term, avgQuality, reviewCount]
      properties:
        term: { $ref: '#/components/schemas/ReviewTerm' }
        avgQuality: { type: number, format: double }
        reviewCount: { type: integer }
    ProfessorCourse:
      description: A course, with one professor's averages in it.
      type: object
      required: [id, code, title, avgQuality, avgDifficulty, takeAgainPct, reviewCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        code: { type: string }
        title: { type: string }
        avgQuality: { type: number, format: double }
        avgDifficulty: { type: number, format: double }
        takeAgainPct: { type: integer }
        reviewCount: { type: integer }
    CourseProfessor:
      description: A professor, with their averages in one course.
      type: object
      required: [id, name, nameAr, avgQuality, avgDifficulty, takeAgainPct, reviewCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        nameAr: { type: string }
        avgQuality: { type: number, format: double }
        avgDifficulty: { type: number, format: double }
        takeAgainPct: { type: integer }
        reviewCount: { type: integer }
    University:
      type: object
      required:
        - id
        - name
        - nameAr
        - city
        - countryCode
        - lat
        - lng
        - website
        - status
        - avgOverall
        - avgFacilities
        - avgPrograms
        - avgStudentLife
        - reviewCount
        - starCounts
        - professorCount
        - courseCount
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        nameAr: { type: string }
        city: { type: string }
        countryCode: { type: string }
        lat: { type: number, format: double, nullable: true }
        lng: { type: number, format: double, nullable: true }
        website: { type: string }
        status: { $ref: '#/components/schemas/EntryStatus' }
        avgOverall: { type: number, format: double, nullable: true }
        avgFacilities: { type: number, format: double, nullable: true }
        avgPrograms: { type: number, format: double, nullable: true }
        avgStudentLife: { type: number, format: double, nullable: true }
        reviewCount: { type: integer }
        starCounts: { $ref: '#/components/schemas/StarCounts' }
        professorCount: { type: integer }
        courseCount: { type: integer }
        myReview: { $ref: '#/components/schemas/Review' }
    Professor:
      type: object
      required:
        - id
        - name
        - nameAr
        - universityId
        - university
        - department
        - status
        - avgQuality
        - avgDifficulty
        - takeAgainPct
        - reviewCount
        - universityAverage
        - starCounts
        - tags
        - grades
        - terms
        - courses
        - isSaved
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        nameAr: { type: string }
        universityId: { $ref: '#/components/schemas/Id' }
        university: { $ref: '#/components/schemas/UniversitySummary' }
        department: { type: string }
        status: { $ref: '#/components/schemas/EntryStatus' }
        avgQuality: { type: number, format: double, nullable: true }
        avgDifficulty: { type: number, format: double, nullable: true }
        takeAgainPct: { type: integer, nullable: true }
        reviewCount: { type: integer }
        universityAverage: { type: number, format: double, nullable: true, description: The mean over the reviews of all professors of the university. }
        starCounts: { $ref: '#/components/schemas/StarCounts' }
        tags: { type: array, description: Most frequent first., items: { $ref: '#/components/schemas/TagCount' } }
        grades:
          type: array
          description: Counts grades in complete batches of 5, so that no difference reveals one grade. Empty with no batch.
          items: { $ref: '#/components/schemas/GradeCount' }
        terms: { type: array, description: Oldest first., items: { $ref: '#/components/schemas/TermRating' } }
        courses: { type: array, description: Most reviewed first., items: { $ref: '#/components/schemas/ProfessorCourse' } }
        isSaved: { type: boolean }
        myReview: { $ref: '#/components/schemas/Review' }
    Course:
      type: object
      required:
        - id
        - code
        - title
        - universityId
        - university
        - status
        - avgRating
        - avgDifficulty
        - avgWorkload
        - reviewCount
        - universityAverage
        - starCounts
        - professors
        - isSaved
      properties:
        id: { $ref: '#/components/schemas/Id' }
        code: { type: string }
        title: { type: string }
        universityId: { $ref: '#/components/schemas/Id' }
        university: { $ref: '#/components/schemas/UniversitySummary' }
        status: { $ref: '#/components/schemas/EntryStatus' }
        avgRating: { type: number, format: double, nullable: true }
        avgDifficulty: { type: number, format: double, nullable: true }
        avgWorkload: { type: number, format: double, nullable: true }
        reviewCount: { type: integer }
        universityAverage: { type: number, format: double, nullable: true, description: The mean over the reviews of all courses of the university. }
        starCounts: { $ref: '#/components/schemas/StarCounts' }
        professors: { type: array, description: The 50 best ranked in this course., items: { $ref: '#/components/schemas/CourseProfessor' } }
        isSaved: { type: boolean }
        myReview: { $ref: '#/components/schemas/Review' }
