package catalog

import (
	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/rating"
	"zameel/internal/textnorm"
)

// findDepartmentSpelling returns the university's existing spelling of department, or department
// itself if it is new, so that "physics" and "Physics" are one choice in the department filter.
func findDepartmentSpelling(tx *gorm.DB, universityID, department string) (string, error) {
	departments, err := rating.ListDepartments(tx, universityID, api.EntryTypeProfessor)
	if err != nil {
		return "", err
	}
	folded := textnorm.Fold(department)
	for _, existing := range *departments {
		if textnorm.Fold(existing) == folded {
			return existing, nil
		}
	}
	return department, nil
}
