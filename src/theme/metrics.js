export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radius = {
  badge: 8,
  icon: 12,
  input: 14,
  card: 20,
  header: 28,
  pill: 999,
};

export const sizes = {
  touchTarget: 44,
  circle: 40,
  input: 50,
  button: 52,
  row: 67,
  headerBar: 60,
};
