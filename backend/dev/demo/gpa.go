package demo

import (
	"context"

	"github.com/google/uuid"

	"zameel/api"
	"zameel/internal/model"
)

func (seeder *seeder) seedGpa(context.Context) error {
	firstAttempt, retake := newGpaCourse("Calculus II", 3, "C"), newGpaCourse("Calculus II", 3, "A")
	retake.ReplacesID = firstAttempt.ID
	whatIf := newGpaCourse("Physics II", 4, "B")
	whatIf.Included = false

	layla := model.GpaRecord{
		UserID: seeder.layla.ID,
		Target: &api.GpaFigure{Gpa: 3.7, Credits: 45, Scale: api.GpaScaleLetter4},
		Terms: []api.GpaTerm{
			newGpaTerm(0, "Fall 2024", newGpaCourse("Calculus I", 4, "B"), newGpaCourse("Programming I", 4, "A-"),
				newGpaCourse("Academic English", 3, "B+"), newGpaCourse("General Chemistry", 4, "B-")),
			newGpaTerm(1, "Spring 2025", newGpaCourse("Programming II", 4, "A"), newGpaCourse("Physics I", 4, "A-"),
				firstAttempt, newGpaCourse("Arabic Composition", 3, "A"), newGpaCourse("Islamic Culture", 2, "A")),
			newGpaTerm(2, "Fall 2025", newGpaCourse("Discrete Mathematics", 4, "B+"), newGpaCourse("Digital Logic", 4, "B"),
				newGpaCourse("Statistics", 4, "B+"), newGpaCourse("Technical Writing", 3, "A-"), newGpaCourse("Volunteering", 1, "pass")),
			newGpaTerm(3, "Spring 2026", retake, newGpaCourse("Computer Organization", 4, "A-"),
				newGpaCourse("Databases", 4, "A"), newGpaCourse("Economics", 3, "B+")),
			newGpaTerm(4, "Fall 2026", newGpaCourse("Linear Algebra", 3, "A"), newGpaCourse("Data Structures", 4, "A-"),
				newGpaCourse("Web Development", 4, "A"), whatIf),
		},
	}
	salma := model.GpaRecord{
		UserID:   seeder.salma.ID,
		Starting: &api.GpaFigure{Gpa: 4.21, Credits: 64, Scale: api.GpaScaleSaudi5},
		Terms: []api.GpaTerm{
			newGpaTerm(0, "ربيع 2026", newGpaCourse("مبادئ المحاسبة", 3, "A"), newGpaCourse("الاقتصاد الكلي", 3, "B+"),
				newGpaCourse("الإحصاء التطبيقي", 4, "A+"), newGpaCourse("مهارات الاتصال", 2, "A+")),
			newGpaTerm(1, "خريف 2026", newGpaCourse("الإدارة المالية", 3, "A+"), newGpaCourse("مبادئ التسويق", 3, "A"),
				newGpaCourse("القانون التجاري", 3, "B+"), newGpaCourse("التدريب التعاوني", 2, "in_progress")),
		},
	}
	if err := seeder.DB.Create([]model.GpaRecord{layla, salma}).Error; err != nil {
		return err
	}
	return seeder.DB.Model(&seeder.salma).Update("gpa_scale", api.GpaScaleSaudi5).Error
}

func newGpaTerm(order int, name string, courses ...api.GpaCourse) api.GpaTerm {
	return api.GpaTerm{ID: uuid.NewString(), Name: name, Order: order, Courses: courses}
}

func newGpaCourse(name string, credits float64, grade api.GpaGrade) api.GpaCourse {
	return api.GpaCourse{ID: uuid.NewString(), Name: name, Credits: credits, Grade: grade, Included: true}
}
