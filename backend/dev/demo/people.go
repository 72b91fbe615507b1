package demo

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"zameel/api"
	"zameel/internal/model"
	"zameel/internal/search"
)

// Login is a demo account that a developer can sign in to.
type Login struct {
	Email       string
	Description string
}

var (
	laylaLogin     = Login{"layla@palmcoast.example", "student with reviews, a GPA record and chats"}
	omarLogin      = Login{"omar@palmcoast.example", "seller"}
	salmaLogin     = Login{"salma@palmcoast.example", "student who writes in Arabic"}
	moderatorLogin = Login{"moderator@palmcoast.example", "moderator"}
	suspendedLogin = Login{"suspended@palmcoast.example", "suspended student"}
)

// Logins are the test logins.
var Logins = []Login{laylaLogin, omarLogin, salmaLogin, moderatorLogin, suspendedLogin}

var (
	studentNames = []string{
		"Noura A.", "Yousef M.", "ريم العتيبي", "Khalid S.", "Dana F.", "فيصل الشهري", "Maya R.", "Tariq B.",
		"هند الدوسري", "Sara J.", "Ziad N.", "عبدالله الغامدي", "Lina W.", "Hamza T.", "جود الزهراني", "Rania E.",
		"Bader K.", "مشعل المطيري", "Aya D.", "Karim L.", "لمى السبيعي", "Farah Z.", "Nasser H.", "تركي العنزي",
		"Huda I.", "Samir G.", "غادة الحارثي", "Mariam Q.", "Adel Y.", "وليد البقمي", "Jana C.", "Rami O.",
	}
	visitorNames = []string{"Celine A.", "Hadi M.", "نور خوري", "Tala S.", "جاد منصور", "Yara B."}
)

func (seeder *seeder) seedUniversities(context.Context) error {
	seeder.palmCoast = model.University{
		ID: uuid.NewString(), Name: "Palm Coast University", NameAr: "جامعة ساحل النخيل", Aliases: []string{"PCU"},
		City: "Jeddah", CountryCode: "SA", Lat: new(21.54), Lng: new(39.17),
		Domains: []string{"palmcoast.example"}, Status: api.EntryStatusApproved,
	}
	seeder.cedarHills = model.University{
		ID: uuid.NewString(), Name: "Cedar Hills Institute", NameAr: "معهد تلال الأرز", Aliases: []string{"CHI"},
		City: "Amman", CountryCode: "JO", Lat: new(31.95), Lng: new(35.93),
		Domains: []string{"cedarhills.example"}, Status: api.EntryStatusApproved,
	}
	if err := seeder.DB.Create([]model.University{seeder.palmCoast, seeder.cedarHills}).Error; err != nil {
		return err
	}
	return search.IndexEntries(seeder.DB, api.EntryTypeUniversity, []string{seeder.palmCoast.ID, seeder.cedarHills.ID})
}

func (seeder *seeder) seedUsers(context.Context) error {
	seeder.layla = newUser(laylaLogin.Email, "Layla H.", seeder.palmCoast)
	seeder.omar = newUser(omarLogin.Email, "Omar K.", seeder.palmCoast)
	seeder.salma = newUser(salmaLogin.Email, "سلمى القحطاني", seeder.palmCoast)
	seeder.moderator = newUser(moderatorLogin.Email, "Mona T.", seeder.palmCoast)
	seeder.moderator.Role = api.UserRoleModerator
	suspended := newUser(suspendedLogin.Email, "Fadi R.", seeder.palmCoast)
	suspended.Status = api.UserStatusSuspended

	for index, name := range studentNames {
		// Every third student has an outside address, and so no verified badge.
		domain := []string{"palmcoast.example", "palmcoast.example", "mail.example"}[index%3]
		seeder.students = append(seeder.students, newUser(fmt.Sprintf("student%d@%s", index, domain), name, seeder.palmCoast))
	}
	for index, name := range visitorNames {
		seeder.visitors = append(seeder.visitors, newUser(fmt.Sprintf("student%d@cedarhills.example", index), name, seeder.cedarHills))
	}
	logins := []model.User{seeder.layla, seeder.omar, seeder.salma, seeder.moderator, suspended}
	return seeder.DB.Create(slices.Concat(logins, seeder.students, seeder.visitors)).Error
}

func newUser(email, displayName string, university model.University) model.User {
	return model.User{
		ID: uuid.NewString(), Email: email, DisplayName: displayName, UniversityID: &university.ID,
		Role: api.UserRoleStudent, Status: api.UserStatusActive, GpaScale: api.GpaScaleLetter4,
		Timezone: "Asia/Riyadh", HasNotifications: true,
	}
}
