paths: {}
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
